// Written by "congress bundle". Do not edit.
export const bundledEdition = {"version":1,"publishedAt":"2027-01-10T21:39:06.015Z","congressId":"fictional-sample-2027"};
export const loadBundledSnapshot = () => require('./snapshot.json');
export const bundledImages = {
  '/images/3060054315c45dde83be58ad2631b9c6.png': require('./images/3060054315c45dde83be58ad2631b9c6.png'),
  '/images/90c775c22976ebc5ed5602bd3302c5ec.png': require('./images/90c775c22976ebc5ed5602bd3302c5ec.png'),
  '/images/1a3ba28fb0e0bb19fb2d31dfc8ccd212.png': require('./images/1a3ba28fb0e0bb19fb2d31dfc8ccd212.png'),
};
