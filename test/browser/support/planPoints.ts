/** Returns the window position of a point given as shares, from 0 to 1, of the plan's width and height. */
export async function getPlanPoint(page, xShare, yShare) {
  const planImage = page.getByTestId("viewport").last().locator("img").first();
  const { x, y, width, height } = await planImage.boundingBox();
  return { x: x + width * xShare, y: y + height * yShare };
}

export async function tapPlan(page, xShare, yShare) {
  const { x, y } = await getPlanPoint(page, xShare, yShare);
  await page.touchscreen.tap(x, y);
}
