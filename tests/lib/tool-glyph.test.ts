import { getToolGlyph } from '@/lib/tool-glyph';

it('prefers a specific glyph to a general one', () => {
  expect(getToolGlyph('Pipe Wrench 18"', null)).toBe('pipe-wrench');
});

it('prefers the name to the category', () => {
  expect(getToolGlyph('Step Ladder', 'Saws')).toBe('ladder');
});

it('uses the category when the name has no known word', () => {
  expect(getToolGlyph('Makita HS7601', 'Saws')).toBe('circular-saw');
});

it('uses a general glyph for an unknown tool', () => {
  expect(getToolGlyph('Makita HS7601', null)).toBe('tools');
});
