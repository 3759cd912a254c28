import table from '../../../modules/parapet-firewall/verdict-cases.json';
import { decideVerdict } from './decide-verdict';

it.each(table.cases)('$name', ({ flows, ...configuration }) => {
  const policy = { ...configuration, exemptPackageName: table.exemptPackageName };

  const verdicts = flows.map((flow) => decideVerdict(policy, flow));

  expect(verdicts).toEqual(flows.map(({ expected }) => expected));
});
