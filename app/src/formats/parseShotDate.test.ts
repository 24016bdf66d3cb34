import { parseShotDate } from './parseShotDate';

const local = (...time) => new Date(2021, 2, 4, ...time).toISOString();

test.each([
  ['2021:03:04 15:06:07', local(15, 6, 7)],
  ['2021:03:04 15:06:07.25 +05:30', '2021-03-04T09:36:07.250Z'],
  ['2021-03-04T15:06:07-0700', '2021-03-04T22:06:07.000Z'],
  ['2021-03-04T15:06:07Z', '2021-03-04T15:06:07.000Z'],
  ['2021:03:04 15:06:07    :  ', local(15, 6, 7)],
  ['2021/03/04 15:06', local(15, 6)],
  ['2021: 3: 4  5: 6: 7', local(5, 6, 7)],
  ['2021:03:04:15:06:07', local(15, 6, 7)],
  ['2021:03:04 24:06:07', local(0, 6, 7)],
  ['2021:03:04   :  :  ', local(12)],
  ['2021-03-04 15.06.07 (2).jpg', local(15, 6, 7)],
  ['PXL_20210304_150607123.jpg', local(15, 6, 7)],
  ['IMG-20210304-WA0001.jpg', local(12)],
  ['2021-03-04 45.99 Hardware.jpg', local(12)],
  ['2021-03-04 9.75 Lunch.jpg', local(12)],
  ['2021-03-04_987654.jpg', local(12)],
  ['Unit 4-12_2021-03-04.jpg', local(12)],
  ['cam_01_02_2021-03-04.jpg', local(12)],
  ['Screenshot 2021-03-04 at 3.06.07\u202fPM.png', local(15, 6, 7)],
  ['Screenshot 2021-03-04 at 12.06.07 AM.png', local(0, 6, 7)],
])('%s is read', (text, time) => expect(parseShotDate(text)).toBe(time));

test.each([
  '',
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '1970:01:01 00:00:00',
  '2021:02:30 10:00:00',
  'IMG_2021.jpg',
  'Scan 14-03-2021_10-06-07.png',
  'Scan 14-Mar-2021_10-06-07.png',
  'Scan_14_03_2021_10_06_07.png',
  'order 2021030412.jpg',
  '120210304.jpg',
])('"%s" is no date', (text) => expect(parseShotDate(text)).toBeNull());
