// The first layer of every part: its color, uneven in proportion to the relief.
Paint paintBody(Fragment fragment, vec3 point) {
  vec4 coarse = sampleFractal(point * 4.5 + patternOrigin, 4);
  vec4 fine = sampleNoise(LATTICE_ROTATION * point * 85.0);
  float shade = 1.0 + coarse.y * (0.12 + 0.3 * relief) + fine.y * 0.3 * relief * relief;
  float saturation = isAggregate ? 0.86 + 0.28 * fragment.variation : 1.0;
  float height = relief * (coarse.x * 0.05 + fine.x * 0.0035 * relief) * (1.0 + optics.z * (1.0 - relief));
  return createPaint(pow(palette[0], vec3(saturation)) * shade, 1.0, height);
}

Paint paintClouds(Fragment fragment, vec3 point) {
  vec4 noise = sampleFractal(scalePoint(point + getInwardDirection(fragment) * clarity * 0.3), 5);
  return createPaint(blendColors(0.5 + noise.y * 2.0), maskByCoverage(noise.x, 0.2), 0.0);
}

Paint paintPatches(Fragment fragment, vec3 point) {
  vec4 noise = sampleFractal(warpPoint(scalePoint(point), 0.7), 4);
  float mask = maskByCoverage(noise.x, 0.015);
  return createPaint(pickColor(0.5 + noise.y * 1.9) * (1.0 + noise.z * 0.9), mask, mask * relief * 0.004);
}

Paint paintSwirls(Fragment fragment, vec3 point) {
  vec3 flow = scalePoint(point);
  flow += sampleFractal(flow, 2).xyz * 1.7;
  vec4 noise = sampleFractal(flow * vec3(0.6, 4.5, 0.6), 5);
  return createPaint(blendColors(0.5 + noise.y * 1.7), maskByCoverage(noise.x, 0.1), noise.y * relief * 0.01);
}

Paint paintFibers(Fragment fragment, vec3 point) {
  point.x -= point.y * 0.4 + sampleNoise(point * 1.5 + patternOrigin).x * 0.12;
  vec4 noise = sampleFractal(scalePoint(point * vec3(1.0, 0.04, 1.0)), 3);
  return createPaint(blendColors(0.5 + noise.y * 1.8), coverage, noise.x * (0.03 + relief) * 0.9 / frequency);
}

// Fans of fibers that radiate from scattered centers. The palette runs from center to rim.
Paint paintRosettes(Fragment fragment, vec3 point) {
  Cell cell = findCell(scalePoint(point));
  vec3 offset = projectOnSurface(fragment, cell.offset);
  vec4 rays = sampleFractal(normalize(offset) * 5.0 + cell.random * 20.0, 2);
  vec3 color = blendColors(length(offset) * 1.4 + rays.x * 0.8) * (1.0 + rays.y * 1.1) * mix(0.65, 1.0, smoothstep(0.0, 0.12, cell.edgeDistance));
  return createPaint(color, coverage, rays.y * min(relief, 0.1) * 0.5 * length(offset) / frequency);
}

// Flattened lenses of aligned minerals.
Paint paintFoliation(Fragment fragment, vec3 point) {
  point.y += sampleFractal(point * 1.6 + patternOrigin, 2).x * 0.14;
  vec4 noise = sampleFractal(scalePoint(point * vec3(0.22, 1.6, 0.22)), 4);
  return createPaint(blendColors(0.5 + noise.y * 2.2), maskByCoverage(noise.x, 0.05), noise.y * relief * 0.14 / frequency);
}
