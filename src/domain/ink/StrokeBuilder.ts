import { outlineSpan, SPAN } from './outline';
import {
  distance,
  FORCE_STEPS,
  snap,
  type InkPoint,
  type Nib,
  type Spot,
  type Stroke,
} from './stroke';

export interface Sample extends Spot {
  /** From 0 to 1. Absent for a finger or a mouse, whose speed stands in for it. */
  pressure?: number;
  /** In milliseconds. */
  time: number;
}

/** What one sample changed on screen. */
export interface InkStep {
  /** A shape that will not change again, when this sample completed one. */
  settled?: string;
  /** The shape of the stroke's end, in place of the one before. */
  tail: string;
}

const MIDDLING = 0.5;
/** How far each sample pulls the force towards its own. */
const PRESSURE_PULL = 0.6;
const SPEED_PULL = 0.3;
/** The speed at which a finger's line is thinnest, in line widths a millisecond. */
const FAST = 0.5;
/** Samples nearer than this many widths to the last point add only jitter. */
const MIN_GAP = 0.35;

/** Turns samples into a stroke. Each sample costs the same, however long the stroke has grown. */
export class StrokeBuilder {
  private readonly points: InkPoint[] = [];
  private readonly stroke: Stroke;
  private previous: Sample | undefined;
  private force = MIDDLING;
  private settledUpTo = 0;

  /** A `steady` line keeps one thickness, as a highlighter does. */
  constructor(
    { colour, width }: Nib,
    private readonly steady = false,
  ) {
    this.stroke = {
      colour: colour.toLowerCase(),
      width: snap(width),
      points: this.points,
    };
  }

  add(sample: Sample): InkStep {
    const { points, stroke } = this;
    const point = this.pointOf(sample);
    const last = points[points.length - 1];
    if (!last || distance(last, point) >= stroke.width * MIN_GAP) {
      points.push(point);
    } else {
      last.force = Math.max(last.force, point.force);
    }

    // A span's shape depends on the point after it, which can thicken until another follows.
    let settled: string | undefined;
    const next = this.settledUpTo + SPAN;
    if (points.length > next + 1) {
      settled = outlineSpan(stroke, this.settledUpTo, next);
      this.settledUpTo = next;
    }
    return {
      settled,
      tail: outlineSpan(stroke, this.settledUpTo, points.length),
    };
  }

  finish(): Stroke {
    const [only, second] = this.points;
    // A tap reports little pressure, and a dot that faint would pass for dust.
    return only && !second
      ? {
          ...this.stroke,
          points: [{ ...only, force: Math.max(only.force, MIDDLING) }],
        }
      : this.stroke;
  }

  private pointOf(sample: Sample): InkPoint {
    this.force = this.steady ? MIDDLING : this.forceAt(sample);
    this.previous = sample;
    return {
      x: snap(sample.x),
      y: snap(sample.y),
      force: snap(Math.max(0, Math.min(1, this.force)), FORCE_STEPS),
    };
  }

  private forceAt(sample: Sample): number {
    const { previous, force } = this;
    if (sample.pressure !== undefined) {
      return previous
        ? force + (sample.pressure - force) * PRESSURE_PULL
        : sample.pressure;
    }
    if (!previous || sample.time <= previous.time) {
      return force;
    }
    const speed =
      distance(previous, sample) /
      this.stroke.width /
      (sample.time - previous.time);
    return (
      force + (0.75 - 0.6 * Math.min(1, speed / FAST) - force) * SPEED_PULL
    );
  }
}
