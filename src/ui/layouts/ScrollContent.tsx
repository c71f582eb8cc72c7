import { ScrollView, type ScrollViewProps } from 'react-native';

import { scrollContentProps } from './scrollContentProps';

export function ScrollContent(props: ScrollViewProps) {
  return <ScrollView {...scrollContentProps} {...props} />;
}
