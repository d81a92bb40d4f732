import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

export default function Icon({ name }) {
  return (
    <span className="icon" aria-hidden>
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}
