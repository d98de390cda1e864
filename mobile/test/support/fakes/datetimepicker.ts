// A bare host element: `fireEvent(picker, 'change', { type: 'set' }, date)` chooses a date.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
