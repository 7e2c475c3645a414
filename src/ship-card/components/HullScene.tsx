import { Canvas } from '@react-three/fiber';
import { memo, type ReactElement } from 'react';
import { createShipModel, type ShipShape } from '@/ship-card/model/ship-model';
import { createWaterMesh } from '@/ship-card/model/water-mesh';
import { useTheme } from '@/ui/theme';
import type { WakeModel } from '@/vessels/wake-shape';

// Nothing is imported from `three` itself: the bundle would then contain it twice.
const DOUBLE_SIDE = 2;
const CAMERA = { position: [0, 0.82, 2.2], fov: 14, near: 0.1, far: 10 } as const;
/** The widest ship, in lengths, that fits at full size. Height follows beam, so a stubbier one is drawn smaller. */
const MAX_BEAM_RATIO = 0.19;

interface ShipProps extends ShipShape {
  /** Null for a ship with no wake. */
  wakeModel: WakeModel | null;
}

const Ship = memo(function Ship({ wakeModel, ...shape }: ShipProps): ReactElement {
  const theme = useTheme();
  const { lengthM, beamM, surfaces, blocks } = createShipModel(shape);
  const water = createWaterMesh(beamM / lengthM, wakeModel);
  return (
    <group scale={Math.min(1, (MAX_BEAM_RATIO * lengthM) / beamM) ** 0.7}>
      <group scale={1 / lengthM}>
        {surfaces.map(({ vertices, color }, index) => (
          <mesh key={index}>
            <bufferGeometry>
              <bufferAttribute attach="attributes-position" args={[vertices, 3]} />
            </bufferGeometry>
            <meshLambertMaterial color={color} flatShading />
          </mesh>
        ))}
        {blocks.map(({ center, size, color }, index) => (
          <mesh key={index} position={center}>
            <boxGeometry args={size} />
            <meshLambertMaterial color={color} />
          </mesh>
        ))}
      </group>
      <mesh>
        <bufferGeometry>
          <bufferAttribute attach="attributes-position" args={[water.vertices, 3]} />
          <bufferAttribute attach="attributes-color" args={[water.colors, 4]} />
        </bufferGeometry>
        <meshBasicMaterial color={theme.accent} vertexColors transparent side={DOUBLE_SIDE} />
      </mesh>
    </group>
  );
});

export interface HullSceneProps extends ShipProps {
  yawRad: number;
}

/** The only module that uses three.js. `HullView` imports it when the first ship card opens. */
export default function HullScene({ yawRad, ...shipProps }: HullSceneProps): ReactElement {
  return (
    <Canvas flat frameloop="demand" camera={CAMERA}>
      <hemisphereLight args={['white', 'lightsteelblue', 1.9]} />
      <directionalLight position={[1.6, 1.8, 2]} intensity={1.6} />
      <group position={[0, -0.06, 0]} rotation={[0, yawRad, 0]}>
        <Ship {...shipProps} />
      </group>
    </Canvas>
  );
}
