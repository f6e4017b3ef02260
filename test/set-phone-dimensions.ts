import { Dimensions } from 'react-native';

// React Native's mock reports a `fontScale` of 2, which would select every large-text layout.
const metrics = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: metrics, screen: metrics });
