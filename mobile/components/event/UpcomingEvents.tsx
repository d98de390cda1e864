export function UpcomingEvents() {
  return null;
}
