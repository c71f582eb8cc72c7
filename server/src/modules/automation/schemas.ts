import { z } from 'zod';

export const autoModeReasonSchema = z
  .object({
    targetC: z.number().describe('The room temperature that auto mode aims for'),
    hotPersonCount: z.int(),
    coldPersonCount: z.int(),
    humidity: z.enum(['humid', 'dry']).nullable(),
    roomOffsetC: z.number().describe('Room temperature minus targetC'),
  })
  .meta({ id: 'AutoModeReason' });
export type AutoModeReason = z.infer<typeof autoModeReasonSchema>;
