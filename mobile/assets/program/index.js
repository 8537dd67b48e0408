// Written by "congress bundle". Do not edit.
export const bundledEdition = {"version":1,"publishedAt":"2027-01-10T22:20:14.762Z","congressId":"fictional-sample-2027"};
export const loadBundledSnapshot = () => require('./snapshot.json');
export const bundledImages = {
  '/images/9cd1ec11225974a179d1ad7bcce84c2a.png': require('./images/9cd1ec11225974a179d1ad7bcce84c2a.png'),
  '/images/3060054315c45dde83be58ad2631b9c6.png': require('./images/3060054315c45dde83be58ad2631b9c6.png'),
  '/images/90c775c22976ebc5ed5602bd3302c5ec.png': require('./images/90c775c22976ebc5ed5602bd3302c5ec.png'),
  '/images/a337c6130e8a4c267dadc591ad4e5fb3.png': require('./images/a337c6130e8a4c267dadc591ad4e5fb3.png'),
  '/images/50bb629267e43f230d278d60842f9797.png': require('./images/50bb629267e43f230d278d60842f9797.png'),
  '/images/3c8d37ca8e980d7bc39b110c933e6218.png': require('./images/3c8d37ca8e980d7bc39b110c933e6218.png'),
  '/images/9f2f801b1a10c2e80c8846bca4fc2457.png': require('./images/9f2f801b1a10c2e80c8846bca4fc2457.png'),
  '/images/1a3ba28fb0e0bb19fb2d31dfc8ccd212.png': require('./images/1a3ba28fb0e0bb19fb2d31dfc8ccd212.png'),
};
