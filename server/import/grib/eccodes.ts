import koffi, { type LibraryHandle } from "koffi";
import { once } from "@/stations/once";

const USUAL_NAMES = [
  "libeccodes.so.0",
  "libeccodes.so",
  "/opt/homebrew/lib/libeccodes.dylib",
  "/usr/local/lib/libeccodes.dylib",
];

/** Null where ecCodes is not installed. */
export function findEccodes(): LibraryHandle | null {
  const chosen = process.env.ECCODES_LIBRARY;
  for (const name of chosen ? [chosen] : USUAL_NAMES) {
    try {
      return koffi.load(name);
    } catch {
      // The next name may be this system's.
    }
  }
  return null;
}

/** The C functions that the import calls. Throws if ecCodes is not installed. */
export const eccodes = once(() => {
  const library = findEccodes();
  if (!library) {
    throw new Error(
      "Importing needs the ecCodes library. Install libeccodes0 on Debian or Ubuntu, or eccodes " +
        "from Homebrew. If it is somewhere unusual, set ECCODES_LIBRARY to its path.",
    );
  }

  // The two wind components can share a message.
  library.func("void codes_grib_multi_support_on(void *context)")(null);

  // ecCodes logs errors about fields that are only being skipped. Real faults come back as codes.
  const logger = koffi.pointer(koffi.proto("void Logger(void *context, int level, str text)"));
  library.func("void codes_context_set_logging_proc(void *context, Logger *logger)")(
    library.func("void *codes_context_get_default()")(),
    koffi.register(() => {}, logger),
  );

  return {
    library,
    fopen: library.func("void *fopen(str path, str mode)"),
    fseek: library.func("int fseek(void *file, long offset, int whence)"),
    ftell: library.func("long ftell(void *file)"),
    fclose: library.func("int fclose(void *file)"),
    forgetFile: library.func("void codes_grib_multi_support_reset_file(void *context, void *file)"),
    nextField: library.func(
      "void *codes_grib_handle_new_from_file(void *context, void *file, _Out_ int *error)",
    ),
    deleteField: library.func("int codes_handle_delete(void *field)"),
    getNumber: library.func("int codes_get_double(void *field, str key, _Out_ double *value)"),
    setNumber: library.func("int codes_set_double(void *field, str key, double value)"),
    getText: library.func(
      "int codes_get_string(void *field, str key, void *text, _Inout_ size_t *size)",
    ),
    getNumbers: library.func(
      "int codes_get_double_array(void *field, str key, double *values, _Inout_ size_t *size)",
    ),
    errorText: library.func("str codes_get_error_message(int error)"),
  };
});
