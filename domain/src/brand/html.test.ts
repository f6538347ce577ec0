import { describe, expect, it } from 'vitest';

import { html } from './html';

describe('html', () => {
  it('escapes markup in text', () => {
    expect(html`<p>${"Zoë O'Brien & 李 <Jr>"}</p>`.markup).toBe(
      '<p>Zoë O&#39;Brien &amp; 李 &lt;Jr&gt;</p>'
    );
  });

  it('escapes quotes in an attribute value', () => {
    expect(html`<img alt="${'6" crack'}">`.markup).toBe('<img alt="6&quot; crack">');
  });

  it('escapes a nested template once', () => {
    expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&amp;</b></p>');
  });

  it('escapes each element of an array', () => {
    expect(html`${['<', html`<br>`, ['>']]}`.markup).toBe('&lt;<br>&gt;');
  });

  it.each([false, null, undefined])('omits %s', (value) => {
    expect(html`<p>${value}</p>`.markup).toBe('<p></p>');
  });

  it('renders 0', () => {
    expect(html`${0}`.markup).toBe('0');
  });
});
