import { View } from 'react-native';

/** A view that screen readers skip while something opaque or modal lies over it. */
export default function CoveredView({ isCovered, ...viewProps }) {
  return (
    <View
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      collapsable={false}
      {...viewProps}
    />
  );
}
