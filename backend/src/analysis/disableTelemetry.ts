// onnxruntime's native library reads this variable when it loads. Only the main thread's `process.env`
// reaches native code, so a module that starts a worker imports this file too.
process.env.ORT_DISABLE_TELEMETRY = '1';
