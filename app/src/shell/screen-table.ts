import type { ComponentType } from 'react';
import type { ScreenProps, StackParams, TabParams } from '../core/navigation';
import type { IconName } from '../ui/icon';

/** The screens that one kind of user has, with their URLs. The first is the home screen. */
export type ScreenTable = { [Name in keyof StackParams]?: [path: string, component: ComponentType<ScreenProps<Name>>] };

export interface Tab {
  name: keyof TabParams;
  label: string;
  icon: IconName;
  path: string;
  /** The paths of this tab's screens that do not start with `path`. */
  childPaths?: string[];
  component: ComponentType;
}
