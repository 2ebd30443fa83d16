import { distance, type Spot } from './stroke';
import type { Sample } from './StrokeBuilder';

export type TouchPhase = 'down' | 'move' | 'up' | 'cancel';

/** One report about one pointer, in the view's own pixels. */
export interface PointerReport extends Sample {
  phase: TouchPhase;
  id: number;
  tool: 'pen' | 'finger' | 'mouse';
  /** The longer side of the contact, where the device tells. */
  size?: number;
}

export type DrawEvent =
  { phase: 'start' | 'move'; sample: Sample } | { phase: 'end' | 'cancel' };

/** One step of fingers moving the paper: by `dx`, `dy`, and by `zoom` about `x`, `y`. */
export interface MoveEvent extends Spot {
  dx: number;
  dy: number;
  zoom: number;
}

export interface PalmRulesHost {
  fingersDraw(): boolean;
  onPen(): void;
  onDraw(event: DrawEvent): void;
  onMove(event: MoveEvent): void;
}

/** A hand that lands this soon after the pen lifts is still writing. */
export const PEN_GRACE_MS = 500;
/** Two fingers that land this close in time meant to move the paper. */
const TOGETHER_MS = 120;
/** A resting hand wobbles by less than this. */
const SLOP = 14;
const PALM_SIZE = 60;

interface Touch {
  tool: PointerReport['tool'];
  role: 'drawing' | 'waiting' | 'moving' | 'resting';
  landed: Sample;
  at: Spot;
}

/** Only a pen's pressure is real. On a phone, only the report of its landing says what a pointer is. */
const sampleOf = (
  { x, y, time, pressure }: Sample,
  tool: Touch['tool'],
): Sample => ({ x, y, time, pressure: tool === 'pen' ? pressure : undefined });

/** Decides what each pointer on a writing surface does: draw, move the paper, or nothing. */
export class PalmRules {
  private readonly touches = new Map<number, Touch>();
  private penLiftedAt = -Infinity;

  constructor(private readonly host: PalmRulesHost) {}

  report(report: PointerReport): void {
    const touch = this.touches.get(report.id);
    if (report.phase === 'down') {
      if (touch) {
        this.lift(touch, { ...report, phase: 'cancel' });
      }
      this.land(report);
    } else if (touch && report.phase === 'move') {
      this.move(touch, report);
    } else if (touch) {
      this.lift(touch, report);
    }
  }

  private land(report: PointerReport) {
    const role = this.roleOf(report);
    const { id, tool } = report;
    this.touches.set(id, { tool, role, landed: report, at: report });
    if (role === 'drawing') {
      this.host.onDraw({ phase: 'start', sample: sampleOf(report, tool) });
    }
  }

  private roleOf({ tool, time, size = 0 }: PointerReport): Touch['role'] {
    const others = [...this.touches.values()];
    const writer = others.find(touch => touch.role === 'drawing');
    if (writer && writer.tool !== 'finger') {
      return 'resting';
    }
    if (tool !== 'finger') {
      // Whatever was down before the pen was the hand that holds it.
      others.forEach(touch => this.retire(touch, 'resting'));
      if (tool === 'pen') {
        this.host.onPen();
      }
      return 'drawing';
    }
    if (size >= PALM_SIZE || time - this.penLiftedAt < PEN_GRACE_MS) {
      return 'resting';
    }
    if (writer) {
      if (time - writer.landed.time > TOGETHER_MS) {
        return 'resting';
      }
      this.retire(writer, 'waiting');
    }
    const alone = others.every(touch => touch.role === 'resting');
    return alone && this.host.fingersDraw() ? 'drawing' : 'waiting';
  }

  private move(touch: Touch, report: PointerReport) {
    if (touch.tool === 'finger' && (report.size ?? 0) >= PALM_SIZE) {
      this.retire(touch, 'resting');
    }
    if (touch.role === 'drawing') {
      this.host.onDraw({ phase: 'move', sample: sampleOf(report, touch.tool) });
    } else if (touch.role === 'moving') {
      this.movePaper(touch, report);
    } else if (
      touch.role === 'waiting' &&
      distance(touch.landed, report) > SLOP
    ) {
      touch.role = 'moving';
    }
    touch.at = report;
  }

  private movePaper(touch: Touch, to: Spot) {
    const partner = [...this.touches.values()].find(
      other => other !== touch && other.role !== 'resting',
    );
    const share = partner ? 0.5 : 1;
    const anchor = partner?.at ?? to;
    const gap = distance(anchor, touch.at);
    this.host.onMove({
      dx: (to.x - touch.at.x) * share,
      dy: (to.y - touch.at.y) * share,
      zoom: partner && gap > 0 ? distance(anchor, to) / gap : 1,
      x: (anchor.x + to.x) / 2,
      y: (anchor.y + to.y) / 2,
    });
  }

  private lift(touch: Touch, report: PointerReport) {
    this.touches.delete(report.id);
    if (touch.role !== 'drawing') {
      return;
    }
    if (touch.tool === 'pen') {
      this.penLiftedAt = report.time;
    }
    // The system cancels a finger that it takes for a palm. What a pen wrote is always meant.
    const meant = report.phase === 'up' || touch.tool !== 'finger';
    this.host.onDraw({ phase: meant ? 'end' : 'cancel' });
  }

  private retire(touch: Touch, role: 'waiting' | 'resting') {
    if (touch.role === 'drawing') {
      this.host.onDraw({ phase: 'cancel' });
    }
    touch.role = role;
  }
}
