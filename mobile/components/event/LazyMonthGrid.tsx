// A phone has the whole bundle already. A browser fetches the calendar when it is first shown.
export { MonthGrid as LazyMonthGrid } from './MonthGrid';
