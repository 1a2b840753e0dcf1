import { Circle, G, Path } from 'react-native-svg';

import { Drawing } from './Drawing';

const SAMPLE_RADIUS = 29;
const GOLDEN_ANGLE_DEGREES = 137.5;

/** Irregular polygons with a radius of about 1. */
const PARTICLE_VARIANTS = [
  { d: 'M-.9-.3-.1-.9.8-.5.7.5-.3.8Z', fill: '#824D28' },
  { d: 'M-.7-.6.5-.7.9.2.1.7-.7.4Z', fill: '#5A3319' },
  { d: 'M-.8.1-.2-.7.7-.3.4.7Z', fill: '#A8693A' },
];

/** Grounds on a saucer. The same amount of coffee is split into `particleCount` pieces. */
export function GroundsSample({ particleCount }: { particleCount: number }) {
  const particleRadius = SAMPLE_RADIUS / Math.sqrt(particleCount);
  // A golden-angle spiral covers the saucer evenly, and deterministic jitter hides its pattern.
  const transforms = Array.from({ length: particleCount }, (_, index) => {
    const distance = particleRadius * Math.sqrt(index + 0.4);
    const jitter = (particleRadius * Math.sin(index * index)) / 2;
    return `rotate(${index * GOLDEN_ANGLE_DEGREES}) translate(${distance} ${jitter}) scale(${particleRadius})`;
  });
  return (
    <Drawing viewBoxWidth={80}>
      <G transform="translate(40 40)">
        <Circle r={39} fill="#FFFAF2" stroke="#E3D3BA" strokeWidth={1.5} />
        {transforms.map((transform, index) => (
          <Path
            key={transform}
            transform={transform}
            {...PARTICLE_VARIANTS[index % PARTICLE_VARIANTS.length]}
          />
        ))}
      </G>
    </Drawing>
  );
}
