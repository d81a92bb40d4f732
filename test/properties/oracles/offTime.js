/** Scenarios keep the preset window: 18:00 to 07:00 on every day. */
export function isOffTime({ offTimeOn }) {
  const hour = new Date().getHours();
  return offTimeOn && (hour >= 18 || hour < 7);
}
