type Attributes = Record<string, string | number>;

export const element = (tag: string, attributes: Attributes, ...children: string[]): string => {
  const written = Object.entries(attributes).map(([name, value]) => ` ${name}="${value}"`);
  return `<${tag}${written.join('')}>${children.join('')}</${tag}>`;
};

export const group = (transform: string, ...children: string[]): string =>
  element('g', {transform}, ...children);

export const path = (d: string, fill: string, opacity = 1): string =>
  element('path', {d, fill, 'fill-opacity': opacity});

export const line = (d: string, stroke: string, width: number, opacity = 1): string =>
  element('path', {
    d,
    fill: 'none',
    stroke,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });

export const circle = (cx: number, cy: number, r: number, fill: string, opacity = 1): string =>
  element('circle', {cx, cy, r, fill, 'fill-opacity': opacity});

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({length: count}, (_, index) => draw(index)).join('');

/** The outline of a rectangle centred on x = 0, with its own radius for the lower corners. */
export const slab = (
  width: number,
  top: number,
  bottom: number,
  upper = 0,
  lower = upper,
): string => {
  const right = width / 2;
  return (
    `M${-right} ${top + upper}q0 ${-upper} ${upper} ${-upper}H${right - upper}` +
    `q${upper} 0 ${upper} ${upper}V${bottom - lower}q0 ${lower} ${-lower} ${lower}` +
    `H${lower - right}q${-lower} 0 ${-lower} ${-lower}Z`
  );
};

let clipCount = 0;

export const clipped = (outline: string, ...children: string[]): string => {
  const id = `clip${clipCount++}`;
  return (
    element('clipPath', {id}, element('path', {d: outline})) +
    element('g', {'clip-path': `url(#${id})`}, ...children)
  );
};
