import { configure } from '@testing-library/react-native';

// A wait ends as soon as it is met, so a long limit only matters on a slow machine.
configure({ asyncUtilTimeout: 20_000 });
