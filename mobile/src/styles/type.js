module.exports = {
  textSizes: {
    xs: { size: 11, line: 15 },
    sm: { size: 13, line: 19 },
    base: { size: 15, line: 22 },
    lg: { size: 17, line: 25 },
    xl: { size: 20, line: 29 },
    '2xl': { size: 24, line: 33 },
    '3xl': { size: 30, line: 40 },
  },
};
