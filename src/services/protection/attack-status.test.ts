import { deliverEvents } from '../../../dev/testing/background';
import { attackFiles, createContents, createCoveredApp } from '../../../dev/testing/file-recovery';

const readTitles = ({ device }) => [
  device.widget.readContent().title,
  device.protectionService.readConfiguration().notification.title,
];

it('shows "At risk" in the widget and the notification until a ransomware alert is dismissed', async () => {
  const contents = createContents(10);
  const app = await createCoveredApp(contents);

  await attackFiles(app, contents.keys(), 'in_place');
  expect(readTitles(app)).toEqual(['At risk', 'At risk']);

  await app.services.fileRecovery.dismissAlert();
  await deliverEvents(app);
  expect(readTitles(app)).toEqual(['Protected', 'Protected']);
});
