import { makeAutoObservable, observableRef } from 'mobx';
import { cornersOf, dragCorner, pushCrop, scaleCrop, shiftCrop, squareCrop } from '../domain/crop';
import {
  changesNothing,
  frameOf,
  MARK_COLORS,
  NO_EDIT,
  shiftMark,
  type Edit,
  type Frame,
  type Mark,
} from '../domain/edit';
import { clamp, type Point, type Rect } from '../domain/geometry';
import type { MediaItem } from '../domain/media';

export type Tool = 'crop' | Mark['kind'];

const NUDGE = 0.02;

const difference = (from: Point, to: Point) => ({ x: to.x - from.x, y: to.y - from.y });
const distance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

/** The states that lead to a saved edit, so that Undo can take it apart on a later day. */
function stepsTo(edit: Edit): Edit[] {
  const steps = Array.from({ length: edit.marks.length }, (_, count) => ({
    ...edit,
    marks: edit.marks.slice(0, count),
  }));
  return changesNothing(edit) ? [] : [NO_EDIT, ...steps.filter((step) => !changesNothing(step))];
}

/** An edit in the making. It is given points in the pixels of `frame`. */
export class MarkupStore {
  tool: Tool = 'crop';
  color: string = MARK_COLORS.Red;
  square: boolean;
  edit: Edit;
  private past: Edit[];
  /** What the drag under way would make of the edit. */
  private dragged: Edit | null = null;
  private readonly saved: Edit;

  constructor(readonly photo: MediaItem) {
    this.edit = this.saved = photo.edited?.edit ?? NO_EDIT;
    this.past = stepsTo(this.saved);
    this.square = photo.edited !== null && photo.edited.width === photo.edited.height;
    makeAutoObservable<this, 'past' | 'dragged' | 'saved'>(
      this,
      { photo: false, saved: false, edit: observableRef, past: observableRef, dragged: observableRef },
      { autoBind: true },
    );
  }

  get changed(): boolean {
    return this.edit !== this.saved;
  }

  get canUndo(): boolean {
    return this.past.length > 0;
  }

  get crop(): Rect {
    return (this.dragged ?? this.edit).crop;
  }

  /** While cropping, the whole picture shows. */
  get shown(): Edit {
    const edit = this.dragged ?? this.edit;
    return this.tool === 'crop' ? { ...edit, crop: NO_EDIT.crop } : edit;
  }

  get frame(): Frame {
    return frameOf(this.photo, this.shown);
  }

  chooseTool(tool: Tool) {
    this.tool = tool;
  }

  chooseColor(color: string) {
    this.color = color;
  }

  rotate() {
    this.apply({ turns: (this.edit.turns + 1) % 4 });
  }

  toggleSquare() {
    this.square = !this.square;
    if (this.square) this.scaleCrop(1);
  }

  scaleCrop(factor: number) {
    const crop = scaleCrop(this.edit.crop, factor);
    this.apply({ crop: this.square ? squareCrop(crop, this.photo) : crop });
  }

  /** In the middle, for those who do not drag. */
  addShape(kind: 'arrow' | 'circle') {
    const { width, height, toFraction } = this.frame;
    const reach = Math.min(width, height) / 6;
    const corner = (side: number) =>
      toFraction({ x: width / 2 + side * reach, y: height / 2 - side * reach });
    this.apply(this.withMark({ kind, from: corner(-1), to: corner(1), color: this.color }));
  }

  addText(text: string) {
    const { width, height, toFraction } = this.frame;
    // Each new label starts a little lower, so that none hides the one before.
    const row = this.edit.marks.filter(({ kind }) => kind === 'text').length % 5;
    const at = toFraction({ x: width / 2, y: height * (0.2 + row * 0.15) });
    this.apply(this.withMark({ kind: 'text', at, text, color: this.color }));
  }

  /** Moves the crop, or the newest mark or just its tip, a small step on screen. */
  nudge(direction: Point, tipOnly = false) {
    const { width, height, toFraction } = this.frame;
    const step = { x: direction.x * width * NUDGE, y: direction.y * height * NUDGE };
    const by = difference(toFraction({ x: 0, y: 0 }), toFraction(step));
    const newest = this.edit.marks.at(-1);
    if (this.tool === 'crop') this.apply({ crop: (this.square ? shiftCrop : pushCrop)(this.edit.crop, by) });
    else if (newest) this.apply(this.withShifted(newest, by, tipOnly));
  }

  /** `finger` is a fingertip's size in pixels: how near counts as touching. */
  drag(from: Point, to: Point, finger: number) {
    const changes = distance(from, to) < finger / 8 ? null : this.changesByDrag(from, to, finger);
    this.dragged = changes && { ...this.edit, ...changes };
  }

  endDrag() {
    if (this.dragged) this.apply(this.dragged);
    this.dragged = null;
  }

  undo() {
    this.edit = this.past.at(-1) ?? this.edit;
    this.past = this.past.slice(0, -1);
    const { width, height } = frameOf(this.photo, this.edit);
    this.square &&= width === height;
  }

  revert() {
    this.square = false;
    this.apply(NO_EDIT);
  }

  private changesByDrag(from: Point, to: Point, finger: number): Partial<Edit> | null {
    const { tool, color, edit } = this;
    const { width, height, toFraction, toPixels } = this.frame;
    const by = difference(toFraction(from), toFraction(to));
    const gap = (point: Point) => distance(from, toPixels(point));

    if (tool === 'crop') {
      const [corner] = cornersOf(edit.crop).sort((a, b) => gap(a) - gap(b));
      if (gap(corner) > finger) return { crop: shiftCrop(edit.crop, by) };
      return { crop: dragCorner(edit.crop, corner, by, this.square ? this.photo : null) };
    }
    if (tool === 'text') {
      const [label] = edit.marks.filter((mark) => mark.kind === 'text').sort((a, b) => gap(a.at) - gap(b.at));
      return label ? this.withShifted(label, by) : null;
    }
    const inside = ({ x, y }: Point) => toFraction({ x: clamp(x, 0, width), y: clamp(y, 0, height) });
    return this.withMark({ kind: tool, from: inside(from), to: inside(to), color });
  }

  private withMark(mark: Mark) {
    return { marks: [...this.edit.marks, mark] };
  }

  private withShifted(moved: Mark, by: Point, tipOnly = false) {
    return { marks: this.edit.marks.map((mark) => (mark === moved ? shiftMark(mark, by, tipOnly) : mark)) };
  }

  private apply(changes: Partial<Edit>) {
    this.past = [...this.past, this.edit];
    this.edit = { ...this.edit, ...changes };
  }
}
