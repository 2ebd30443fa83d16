html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--backdrop, transparent);
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}

.document {
  position: absolute;
  inset: 0;
  overflow-x: auto;
  overflow-y: scroll;
  overflow-anchor: none;
  overscroll-behavior: contain;
  touch-action: pan-x pan-y;
  scrollbar-width: thin;
  scrollbar-color: gray transparent;
  outline-offset: -2px;
}

/* Laid out, so that it is drawn at the size that it will show at. */
.document[inert] {
  visibility: hidden;
}

.content {
  position: relative;
  box-sizing: border-box;
}

.sheet {
  position: absolute;
  overflow: clip;
  isolation: isolate;
  background: white;
  box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
}

/* A touch is lost if its target is replaced, so it lands on the sheet. */
.sheet > * {
  position: absolute;
  pointer-events: none;
}

.tint,
.overprint {
  inset: 0;
  width: 100%;
  height: 100%;
  font-family: Roboto, Helvetica, Arial, sans-serif;
  font-weight: bold;
}

.tint {
  mix-blend-mode: multiply;
}

.match {
  fill: #9fe3ff;
}

.match.current {
  fill: #ffb454;
}

.note {
  fill: var(--accent);
  stroke: white;
  stroke-width: 1.5;
}

.selection {
  outline: 2px dashed var(--accent);
  outline-offset: 3px;
  border-radius: 2px;
}

.selection.movable {
  pointer-events: auto;
  touch-action: none;
  cursor: move;
}

/* Room for a finger around a small mark. */
.selection.movable::before {
  content: '';
  position: absolute;
  inset: min(-8px, calc(50% - 22px));
}

/* What pdf.js's text layer expects. */
.text {
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  inset: 0;
  line-height: 1;
  transform-origin: 0 0;
}

.text[data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}

.text[data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}

.text[data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}

.text > * {
  position: absolute;
  color: transparent;
  white-space: pre;
  font-size: calc(var(--total-scale-factor) * var(--font-height, 0));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1));
  transform-origin: 0 0;
}
