import { shuffled, type Random, type Surface } from './surface';
import { FIRMS, GROCERIES, PEOPLE, SENTENCES, SERVICES, SHOPS, SUBJECTS } from './wording';

const SERIF = 'Georgia, "Liberation Serif", "DejaVu Serif", serif';
const SANS = 'Helvetica, Arial, "Liberation Sans", "DejaVu Sans", sans-serif';
const MONO = 'Menlo, Consolas, "Liberation Mono", "DejaVu Sans Mono", monospace';

const ACCENT = '#1d3f6e';
const STYLES = {
  title: { font: `bold 24px ${SANS}`, fillStyle: ACCENT },
  heading: { font: `bold 13px ${SANS}`, fillStyle: '#16181d' },
  body: { font: `13px ${SERIF}`, fillStyle: '#16181d' },
  detail: { font: `11px ${SANS}`, fillStyle: '#33373f' },
  till: { font: `11px ${MONO}`, fillStyle: '#34343c' },
  tillBold: { font: `bold 15px ${MONO}`, fillStyle: '#26262c' },
};

/** Sets type on a surface measured in points, and remembers it in reading order. */
export class Typesetter {
  readonly lines: string[] = [];

  constructor(private readonly surface: Surface) {}

  write(
    text: string,
    style: keyof typeof STYLES,
    x: number,
    y: number,
    textAlign: CanvasTextAlign = 'left',
  ): void {
    Object.assign(this.surface, STYLES[style], { textAlign }).fillText(text, x, y);
    this.lines.push(text);
  }

  wrap(text: string, width: number): string[] {
    this.surface.font = STYLES.body.font;
    const [first, ...words] = text.split(' ');
    const lines = [first];
    for (const word of words) {
      const longer = `${lines[lines.length - 1]} ${word}`;
      if (this.surface.measureText(longer).width > width) lines.push(word);
      else lines[lines.length - 1] = longer;
    }
    return lines;
  }

  bar(colour: string, ...box: [x: number, y: number, width: number, height: number]): void {
    this.surface.fillStyle = colour;
    this.surface.fillRect(...box);
  }
}

interface Layout {
  /** In points. */
  width: number;
  height: number;
  set: (type: Typesetter, random: Random, pageNumber: number) => void;
}

const A4 = { width: 595, height: 842 };
const [LEFT, RIGHT] = [68, 527];

function stationery(type: Typesetter, random: Random): void {
  const [[firm, address]] = shuffled(FIRMS, random);
  type.write(firm, 'title', LEFT, 92);
  type.write(address, 'detail', LEFT, 112);
  type.bar(ACCENT, LEFT, 126, RIGHT - LEFT, 1.5);
  type.write(`${Math.ceil(random(1, 28))} October 2026`, 'detail', LEFT, 160);
}

function setLetter(type: Typesetter, random: Random, pageNumber: number): void {
  const [reader, writer] = shuffled(PEOPLE, random);
  const sentences = shuffled(SENTENCES, random);
  stationery(type, random);
  type.write(shuffled(SUBJECTS, random)[0], 'heading', LEFT, 200);
  type.write(`Dear ${reader},`, 'body', LEFT, 234);
  let y = 246;
  while (y < 560) {
    for (const line of type.wrap(sentences.splice(0, 4).join(' '), RIGHT - LEFT)) {
      type.write(line, 'body', LEFT, (y += 19));
    }
    y += 12;
  }
  type.write('Yours sincerely,', 'body', LEFT, y + 22);
  type.bar('#33373f', LEFT, y + 74, 170, 0.6);
  type.write(writer, 'detail', LEFT, y + 90);
  type.write(`Page ${pageNumber}`, 'heading', A4.width / 2, 792, 'center');
}

function setInvoice(type: Typesetter, random: Random, pageNumber: number): void {
  stationery(type, random);
  type.write(`Invoice ${Math.floor(random(1000, 9999))}`, 'title', LEFT, 212);
  type.write(`Billed to ${shuffled(PEOPLE, random)[0]}`, 'detail', LEFT, 234);
  type.bar('#dfe7f2', LEFT, 264, RIGHT - LEFT, 30);
  type.write('Description', 'heading', LEFT + 10, 284);
  type.write('Amount', 'heading', RIGHT - 10, 284, 'right');
  let [y, total] = [284, 0];
  for (const service of shuffled(SERVICES, random).slice(0, 7)) {
    const price = Math.round(random(8, 90)) * 5;
    total += price;
    type.write(service, 'body', LEFT + 10, (y += 34));
    type.write(price.toFixed(2), 'body', RIGHT - 10, y, 'right');
    type.bar('#9aa1ad', LEFT, y + 12, RIGHT - LEFT, 0.6);
  }
  type.write(`Total due ${total.toFixed(2)}`, 'heading', RIGHT - 10, (y += 42), 'right');
  y += 50;
  for (const line of type.wrap(shuffled(SENTENCES, random).slice(0, 3).join(' '), RIGHT - LEFT)) {
    type.write(line, 'body', LEFT, (y += 19));
  }
  type.write(`Page ${pageNumber}`, 'heading', A4.width / 2, 792, 'center');
}

const TILL_ROLL = { width: 227, height: 520 };

function setReceipt(type: Typesetter, random: Random, pageNumber: number): void {
  const [left, middle, right] = [22, TILL_ROLL.width / 2, TILL_ROLL.width - 22];
  type.write(shuffled(SHOPS, random)[0], 'tillBold', middle, 62, 'center');
  type.write(shuffled(FIRMS, random)[0][1], 'till', middle, 82, 'center');
  let [y, total] = [106, 0];
  for (const item of shuffled(GROCERIES, random).slice(0, 12)) {
    const price = Math.round(random(16, 130)) / 20;
    total += price;
    type.write(item, 'till', left, (y += 18));
    type.write(price.toFixed(2), 'till', right, y, 'right');
  }
  type.bar('#34343c', left, y + 14, right - left, 0.8);
  type.write('TOTAL', 'tillBold', left, (y += 38));
  type.write(total.toFixed(2), 'tillBold', right, y, 'right');
  type.write('Thank you for shopping', 'till', middle, y + 36, 'center');
  for (let x = 44; x < 182; x += 4) type.bar('#26262c', x, y + 54, random(0.8, 3.2), 32);
  type.write(`Page ${pageNumber}`, 'till', middle, y + 112, 'center');
}

export const LAYOUTS = {
  letter: { ...A4, set: setLetter },
  invoice: { ...A4, set: setInvoice },
  receipt: { ...TILL_ROLL, set: setReceipt },
} satisfies Record<string, Layout>;
