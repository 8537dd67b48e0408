import { SvgXml } from 'react-native-svg';

export const QrImage = ({ svg, size, label }) => (
  <SvgXml xml={svg} width={size} height={size} accessible role="img" aria-label={label} />
);
