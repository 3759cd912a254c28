import { i18n } from './i18n';

it.each([
  [1, '1 file'],
  [18_300, '18,300 files'],
])('pluralizes and groups a count of %d', (count, expected) => {
  expect(i18n.t('common.fileCount', { count })).toBe(expected);
});

it('creates no Intl.NumberFormat for a new value', () => {
  i18n.t('common.fileCount', { count: 2 });
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat');

  i18n.t('common.fileCount', { count: 3 });

  expect(constructorSpy).not.toHaveBeenCalled();
  constructorSpy.mockRestore();
});

it.each(['{{name}}', '$t(common.back)', 'a&b <c>', '$&', '👨‍👩‍👧.jpg', 'صورة.jpg'])(
  'interpolates the name %s unchanged',
  (name) => {
    expect(i18n.t('common.removeNamed', { name })).toBe(`Remove ${name}`);
  },
);

it('replaces line breaks and directional controls in a value', () => {
  expect(i18n.t('common.removeNamed', { name: 'a\nb\u202Ec' })).toBe('Remove a\uFFFDb\uFFFDc');
});
