import { migration } from '#platform';

export default migration('0102-selling-in-apps', (schema) =>
  schema.addColumn('communities', 'sellsDigitalInApps', 'boolean', false),
);
