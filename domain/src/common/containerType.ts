import { z } from 'zod';

/** The equipment that the carrier quotes and publishes tariffs for. */
export const containerTypeSchema = z.enum(['20DV', '40DV', '40HC', '20RF', '40RH']);
export type ContainerType = z.infer<typeof containerTypeSchema>;

export const CONTAINER_TYPE_LABELS: Record<ContainerType, string> = {
  '20DV': "20'",
  '40DV': "40'",
  '40HC': "40' HC",
  '20RF': "20' reefer",
  '40RH': "40' HC reefer",
};
