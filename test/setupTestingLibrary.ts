import { configure } from '@testing-library/react-native';

// The first render of a test file transforms every module that the screen requires.
configure({ asyncUtilTimeout: 15_000 });
