import { createFakeDevice } from '../../dev/adapters/createFakeDevice';
import { createStores } from '../../src/stores/createStores';
import version1Records from './version1Records.json';

const RECORD_NAMES = Object.keys(version1Records);

function openStores(replacedRecords = {}) {
  const { keyValueStorage } = createFakeDevice();
  RECORD_NAMES.forEach(name =>
    keyValueStorage.setItem(
      name,
      replacedRecords[name] ?? JSON.stringify(version1Records[name]),
    ),
  );
  return { stores: createStores(keyValueStorage), keyValueStorage };
}

it.each(RECORD_NAMES)('opens the whole version 1 %s record', name => {
  const { stores } = openStores();

  expect(stores[name].getState()).toEqual(version1Records[name].state);
});

it('saves a record with its version', () => {
  const { stores, keyValueStorage } = openStores();

  stores.settings.setState({ intervalMin: 30 });

  expect(JSON.parse(keyValueStorage.getItem('settings'))).toMatchObject({
    version: 1,
    state: { intervalMin: 30 },
  });
});

it.each([
  '{"state":{"events":[{"serverIt',
  'null',
  '[]',
  '{"version":1,"state":"text"}',
  '{"version":1,"state":{"events":[{"start":7}]}}',
])(
  'opens the damaged record %s as empty and keeps the others',
  damagedRecord => {
    const { stores } = openStores({ calendar: damagedRecord });

    expect(stores.calendar.getState().events).toEqual([]);
    expect(stores.account.getState()).toEqual(version1Records.account.state);
  },
);

it('replaces only the damaged field of a record', () => {
  const { stores } = openStores({
    settings:
      '{"version":1,"state":{"intervalMin":"often","reminderLeadMin":40}}',
  });

  expect(stores.settings.getState()).toMatchObject({
    intervalMin: 15,
    reminderLeadMin: 40,
  });
});

it('starts with the default settings', () => {
  const stores = createStores(createFakeDevice().keyValueStorage);

  expect(stores.settings.getState()).toMatchObject({
    intervalMin: 15,
    mailNotify: true,
    remindersOn: true,
    reminderLeadMin: 15,
    ledBlink: true,
    calendarCopy: false,
    offTimeOn: false,
    offStart: '18:00',
    offEnd: '07:00',
    offDays: [0, 1, 2, 3, 4, 5, 6],
  });
});
