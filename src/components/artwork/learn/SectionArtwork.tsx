import type { ComponentType } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import type { LearnSectionId } from '../../../content/learn/articles';
import { BeanShape } from './Bean';
import { CherryShape } from './Cherry';
import { Drawing } from './Drawing';

function CoffeeBranch() {
  return (
    <>
      <Path d="M18 42q56 2 126 44" stroke="#7A5636" strokeWidth={5} />
      <Path d="M62 49C66 20 92 8 122 12c-4 28-28 44-60 37Z" fill="#5E8C6E" />
      <Path d="M64 48l46-28" stroke="#B1D8BC" strokeWidth={2} />
      <Path d="M42 46C18 60 12 88 20 114c24-12 34-42 22-68Z" fill="#4A7558" />
      <Path d="M41 50 24 100" stroke="#96BCA0" strokeWidth={2} />
      <Path d="M84 57 72 84M84 57l18 36M86 60l-3 52" stroke="#7A5636" strokeWidth={3} />
      <CherryShape ripeness="ripe" transform="translate(68 90)" />
      <CherryShape ripeness="turning" transform="translate(105 97)" />
      <CherryShape ripeness="overripe" transform="translate(84 120) scale(1.12)" />
    </>
  );
}

function RoastingBeans() {
  return (
    <>
      <Path
        d="M62 52c-8-10 8-16 0-28M84 44c-8-10 8-16 0-28M106 52c-8-10 8-16 0-28"
        stroke="#B59478"
        strokeWidth={4}
      />
      <BeanShape color="green" transform="translate(34 106) rotate(-22) scale(1.25)" />
      <BeanShape color="dark" transform="translate(126 106) rotate(22) scale(1.25)" />
      <BeanShape color="light" transform="translate(80 98) scale(1.7)" />
    </>
  );
}

function HandGrinder() {
  return (
    <>
      <Path d="M76 36V24h26l10-6h20" stroke="#7F878C" strokeWidth={5} />
      <Ellipse cx={132} cy={13} rx={11} ry={9} fill="#C08443" />
      <Rect x={52} y={40} width={48} height={108} rx={8} fill="#5B544E" />
      <Rect x={86} y={40} width={14} height={108} rx={7} fill="#4A443F" />
      <Rect x={52} y={40} width={48} height={108} rx={8} stroke="#8B837B" />
      <Rect x={49} y={34} width={54} height={10} rx={4} fill="#B9C0C4" />
      <Rect x={50} y={96} width={52} height={13} rx={3} fill="#D9A05F" />
      <Path d="M58 100v5M67 100v5M76 99v7M85 100v5M94 100v5" stroke="#6A3F20" strokeWidth={1.6} />
      <Path d="M60 52v34" stroke="#8B837B" strokeWidth={3} />
      <Path d="M106 148q20-34 42 0Z" fill="#8A5630" />
      <BeanShape color="medium" transform="translate(30 138) rotate(60) scale(0.55)" />
    </>
  );
}

const SECTION_SHAPES: Record<LearnSectionId, ComponentType> = {
  origins: CoffeeBranch,
  roasting: RoastingBeans,
  grinding: HandGrinder,
};

export function SectionArtwork({ sectionId }: { sectionId: LearnSectionId }) {
  const Shapes = SECTION_SHAPES[sectionId];
  return (
    <Drawing viewBoxWidth={160}>
      <Shapes />
    </Drawing>
  );
}
