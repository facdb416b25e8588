export function AddDayReminderButton(_props: { date: string }): null {
  return null;
}
