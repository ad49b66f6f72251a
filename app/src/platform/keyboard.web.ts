import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import type { KeyboardComponents } from './types';

/** A browser moves the page clear of its keyboard by itself. */
export const Keyboard: KeyboardComponents = { Provider: Fragment, AvoidingView: View, ScrollView };
