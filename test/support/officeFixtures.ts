function createOffice(id, city, country, countryName, lat, lng) {
  return {
    id,
    name: `${city} Office`,
    country,
    countryName,
    city,
    address: `1 Harbour Road, ${city}`,
    phone: '+44 20 7946 0100',
    email: `${country.toLowerCase()}@example.com`,
    hours: 'Mon–Fri 08:00–17:00',
    lat,
    lng,
  };
}

export const SAO_PAULO_OFFICE = createOffice('1', 'São Paulo', 'BR', 'Brazil', -23.56, -46.66);

/** In neither alphabetical nor geographical order. */
export const OFFICES = [
  createOffice('2', 'Seattle', 'US', 'United States', 47.6, -122.33),
  SAO_PAULO_OFFICE,
  createOffice('3', 'Rotterdam', 'NL', 'Netherlands', 51.92, 4.49),
  createOffice('4', 'İzmir', 'TR', 'Türkiye', 38.42, 27.14),
  createOffice('5', 'Auckland', 'NZ', 'New Zealand', -36.84, 174.77),
];
