export default {
  printWidth: 100,
  singleQuote: true,
  bracketSameLine: true,
  trailingComma: 'es5',
  // White space inside html`` templates is significant.
  embeddedLanguageFormatting: 'off',
  plugins: ['prettier-plugin-tailwindcss'],
  tailwindFunctions: ['clsx'],
};
