/** The day before and the day of each 2027 clock change in Los Angeles, Berlin and Auckland. */
export const CLOCK_CHANGES = [
  ['2027-03-13', '2027-03-14'],
  ['2027-11-06', '2027-11-07'],
  ['2027-03-27', '2027-03-28'],
  ['2027-10-30', '2027-10-31'],
  ['2027-04-03', '2027-04-04'],
  ['2027-09-25', '2027-09-26'],
];
