import { Platform, type Role } from 'react-native';

/** iOS has no accessibility trait for a tab, and would read one as plain text. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';
