import { formatLocation, getNavigationDestination } from './event-draft';
import { createTestDraft } from '../../test/support/event-factories';

test.each([
  ['Town Hall', '1 Elm St', '1 Elm St', 'Town Hall, 1 Elm St'],
  [' Town Hall ', ' ', 'Town Hall', 'Town Hall'],
  [null, '1 Elm St', '1 Elm St', '1 Elm St'],
  ['', null, null, ''],
])(
  'locationName %j and address %j give destination %j and location %j',
  (locationName, address, destination, location) => {
    const draft = createTestDraft({ locationName, address });
    expect(getNavigationDestination(draft)).toBe(destination);
    expect(formatLocation(draft)).toBe(location);
  },
);
