import java.io.File
import java.lang.reflect.InvocationTargetException
import java.lang.reflect.Modifier

/**
 * Runs each public method of each class named *Test under the directory arguments[0], on a new
 * instance, and prints "PASS" or "FAIL" with its name. The Kotlin distribution has no JUnit.
 */
fun main(arguments: Array<String>) {
  val classDirectory = File(arguments.single())
  classDirectory
    .walk()
    .filter { it.name.endsWith("Test.class") }
    .map { it.toRelativeString(classDirectory).removeSuffix(".class") }
    .sorted()
    .forEach { runTestClass(Class.forName(it.replace(File.separatorChar, '.'))) }
}

private fun runTestClass(testClass: Class<*>) {
  val methods = testClass.declaredMethods.filter {
    Modifier.isPublic(it.modifiers) && !it.isSynthetic
  }
  for (method in methods.sortedBy { it.name }) {
    val testName = "${testClass.name}: ${method.name}"
    try {
      method.invoke(testClass.getConstructor().newInstance())
      println("PASS $testName")
    } catch (error: InvocationTargetException) {
      println("FAIL $testName: ${error.targetException}")
    }
  }
}
