/** A plain image: react-native-web draws its own as a background, which browsers do not print. */
export const QrImage = ({ svg, size, label }) => (
  <img src={`data:image/svg+xml,${encodeURIComponent(svg)}`} width={size} height={size} alt={label} />
);
