import { number, object, string } from 'yup';

/** The fields that stations and ATMs share. The default position is the fake device's. */
export const locationSchema = object({
  address: string().nullable(),
  highway: string().nullable().default('BR-163'),
  highwayKm: number().integer().nullable().default(118),
  city: string().default('Rondonópolis'),
  uf: string().default('MT'),
  lat: number().default(-16.4673),
  lng: number().default(-54.6372),
});
