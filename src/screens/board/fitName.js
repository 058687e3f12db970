export const LINE_HEIGHT = 1.15;

const SMALLEST = 11;

// Bold system faces, in ems, erring on the wide side.
const LETTER_WIDTHS = [
  [/[ijl.,'’ ]/, 0.31],
  [/[ftrI()-]/, 0.42],
  [/[mwMW]/, 0.95],
  [/[A-ZÀ-Þ]/, 0.75],
  [/[!-ԯ]/, 0.62],
];

const emsOf = text =>
  [...text.trim()].reduce(
    (sum, letter) =>
      sum + (LETTER_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? 1.1),
    0,
  );

function emsOnTwoLines(text) {
  const words = text.match(/[^\s-]*[\s-]*/g);
  return Math.min(
    ...words.map((_, cut) =>
      Math.max(
        emsOf(words.slice(0, cut).join('')),
        emsOf(words.slice(cut).join('')),
      ),
    ),
  );
}

function largest(text, {width, height, size}) {
  function on(lines, ems) {
    const most = Math.min(size, width / ems, height / lines / LINE_HEIGHT);
    const fontSize = Math.floor(most);
    return {text, lines, fontSize, ems};
  }
  const [one, two] = [on(1, emsOf(text)), on(2, emsOnTwoLines(text))];
  const isWorthBreaking =
    two.fontSize > one.fontSize * (one.fontSize < SMALLEST ? 1 : 1.2);
  return isWorthBreaking ? two : one;
}

const NAMESAKE_MARK = /^(\(\d+\)|\S\.?)$/;

// Ever shorter forms: the surname becomes an initial, then the first name loses
// letters. Whatever tells namesakes apart is kept.
function shortForms(label) {
  const [first, ...rest] = label.split(' ');
  const mark = NAMESAKE_MARK.test(rest.at(-1)) ? rest.pop() : undefined;
  const surname = rest.pop();
  const ending = [surname && `${[...surname][0]}.`, mark].filter(Boolean);
  return [...first].map((_, lost, letters) => {
    const start = lost ? `${letters.slice(0, -lost).join('')}…` : first;
    return [start, ...ending].join(' ');
  });
}

// The largest way to set a name in a box, up to `size`: {text, lines, fontSize, ems}.
// A name that would be too small to read is shortened.
export function fitName(label, box) {
  const whole = largest(label, box);
  if (whole.fontSize >= Math.max(SMALLEST, box.size * 0.55)) {
    return whole;
  }
  const forms = shortForms(label);
  const readable = forms.find(form => largest(form, box).fontSize >= SMALLEST);
  return largest(readable ?? forms[0] ?? label, box);
}
