// Blends one layer into colorMap and adds it to finishMap. PAINT_PATTERN names the layer's function.
layout(location = 0) out vec4 colorOutput;
layout(location = 1) out vec4 finishOutput;

void main() {
  Fragment fragment = readFragment();
  Paint paint = PAINT_PATTERN(fragment, isAggregate ? fragment.position : fragment.localPosition);
  colorOutput = vec4(max(paint.color, 0.0), 1.0) * clamp(paint.alpha, 0.0, 1.0);
  finishOutput = vec4(paint.height, paint.metalness, paint.emission, 0.0);
}
