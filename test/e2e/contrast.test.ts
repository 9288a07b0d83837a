import { findContrastProblems } from '../../dev/browser/findContrastProblems';
import { createPage } from './browser';

async function checkContrast(html: string): Promise<string[]> {
  const page = await createPage();
  await page.setContent(html);
  return findContrastProblems(page);
}

// WCAG's formula gives 4.48:1 for #777 on white, and 4.54:1 for #767676.
test.each([
  ['HTML text', '<p style="color: #777">Fuchs</p>'],
  ['SVG text', '<svg><text y="20" fill="#777">Fuchs</text></svg>'],
  ['input text', '<input style="color: #777; border: 0" value="Fuchs">'],
  ['translucent text', '<div style="opacity: 0.533"><p>Fuchs</p></div>'],
  [
    'text over a gradient',
    '<span style="color: #fff; background: linear-gradient(90deg, #000, #777 50%)">Fuchs</span>',
  ],
])('the contrast check reports %s at 4.48:1', async (_name, html) => {
  expect(await checkContrast(html)).toEqual([
    '"Fuchs" has a contrast of 4.48:1',
  ]);
});

test.each([
  ['text at 4.54:1', '<p style="color: #767676">Fuchs</p>'],
  [
    'a disabled control',
    '<p aria-disabled="true" style="color: #ccc">Fuchs</p>',
  ],
  [
    'text behind a backdrop',
    '<p>Fuchs</p><div style="position: fixed; inset: 0; background: #000c"></div>',
  ],
])('the contrast check accepts %s', async (_name, html) => {
  expect(await checkContrast(html)).toEqual([]);
});
