import Flatbush from 'flatbush';
import type { BoundingBox } from '../common/geometry.js';

/** A static spatial index. Unlike Flatbush itself, it may be empty. */
export class BoxIndex {
  private readonly tree: Flatbush | null = null;

  constructor(boxes: readonly BoundingBox[]) {
    if (boxes.length === 0) return;
    this.tree = new Flatbush(boxes.length);
    for (const box of boxes) this.tree.add(...box);
    this.tree.finish();
  }

  /** Returns the indexes of the boxes that overlap or touch `box`, in no particular order. */
  findIndexes(box: BoundingBox): number[] {
    return this.tree?.search(...box) ?? [];
  }
}
