/* global jest */
module.exports = jest.requireActual('react-native-reanimated');
