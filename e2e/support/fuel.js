/** Creates three stations around the fake device's position, nearest first. */
export async function createStations(api, { firstName = 'Posto Serra Azul' } = {}) {
  const rows = [
    [firstName, 'Rondonópolis', 'BR-163', 118, -16.4704, -54.6372, 619, 10],
    ['Posto Tuiuiú', 'Pedra Preta', 'BR-364', 176, -16.62, -54.44, 598, 8],
    ['Posto Três Pontes', 'Itiquira', 'BR-163', 47, -17.1, -54.75, 635, 10],
  ];
  const stations = [];
  for (const [name, city, highway, highwayKm, lat, lng, priceCents, cashbackRate] of rows) {
    const location = { name, city, uf: 'MT', highway, highwayKm, lat, lng };
    const station = await api.control.createStation({
      ...location,
      dieselS10Cents: priceCents,
      dieselS500Cents: priceCents - 14,
      cashbackCentsPerLitre: cashbackRate,
    });
    stations.push(station);
  }
  return stations;
}

export function authoriseFuel(driver, station, maxCents) {
  const order = { pumpCode: station.pumpCodes[3], fuelType: 'diesel_s10', maxCents };
  return driver.client.post('/fuel/authorise', { ...order, pin: driver.pin });
}

export function registerTruck(driver) {
  return driver.client.put('/truck', { plate: 'RTD4E19', tankLitres: 600, fuelType: 'diesel_s10' });
}

/** Goes from Home to the fuel code of a new reservation of R$ 3.000,00. */
export async function reserveFuelCode(app, driver) {
  await app.selectTab('Postos');
  await app.pressButton('Vai ficar sem sinal?');
  await app.pressButton('Reservar um valor');
  await app.pressButton(/3\.000$/);
  await app.pressButton('Gerar código');
  await app.enterPin(driver.pin);
}
