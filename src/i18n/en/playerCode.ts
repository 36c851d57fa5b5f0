export const playerCode = {
  imageLabel: 'QR code of your player code',
  hint: 'Show this at buy-in so the club can find you.',
  regenerate: 'Get a new code',
  regenerateTitle: 'Get a new code?',
  regenerateMessage: 'Your current code stops working at once, including any screenshot of it.',
  regenerateConfirm: 'Replace my code',
  regenerated: 'Your new code is ready',
};
