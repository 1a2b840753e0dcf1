import { Circle, Path } from 'react-native-svg';

import { Drawing } from './Drawing';

export function EspressoCup() {
  return (
    <Drawing viewBoxWidth={40}>
      <Path d="M28 20h2a4 4 0 0 1 0 8h-4M8 36h23" stroke="#B59478" strokeWidth={2} />
      <Path d="M10 16h19v8a9.5 9.5 0 0 1-19 0Z" fill="#FFFAF2" stroke="#B59478" />
      <Path d="M13 19.5h13" stroke="#A8693A" strokeWidth={2.5} />
    </Drawing>
  );
}

export function FrenchPress() {
  return (
    <Drawing viewBoxWidth={40}>
      <Path d="M11 19h17v16H11Z" fill="#8A5630" />
      <Path d="M11 11v24m17 0V11M19.5 4v14M12 18h15" stroke="#8F979C" strokeWidth={1.2} />
      <Path d="M10 11h19M10 36h19M29 16h4v13h-4" stroke="#8F979C" strokeWidth={2.2} />
      <Circle cx={19.5} cy={4} r={2.2} fill="#8F979C" />
    </Drawing>
  );
}
