import { expect, test } from 'vitest';
import { emailSchema, newPasswordSchema, recoveryCodeSchema } from './credentials.ts';

test('trims and lowercases an email', () => {
  expect(emailSchema.parse(" Ada.O'Neil+Rocks@Example.COM ")).toBe("ada.o'neil+rocks@example.com");
});

test('gives a blank email one message', () => {
  expect(emailSchema.safeParse('  ').error?.issues).toMatchObject([{ message: 'Enter your email address.' }]);
});

test('keeps a password exactly as typed', () => {
  expect(newPasswordSchema.parse(' Tiger’s Eye 💎 ')).toBe(' Tiger’s Eye 💎 ');
});

test('reads confusable letters of a recovery code as digits', () => {
  expect(recoveryCodeSchema.parse('oil2-3456 789a–bcde-fghj-kmnp')).toBe('01123456789ABCDEFGHJKMNP');
});
