import { createElement } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';
import type { KeyboardComponents } from './types';

export const Keyboard: KeyboardComponents = {
  Provider: KeyboardProvider as KeyboardComponents['Provider'],
  AvoidingView: (props) => createElement(KeyboardAvoidingView, { behavior: 'padding', ...props }),
  ScrollView,
};
