title: The One Thing
focus: focus
minutes: 5
premium: false
steps:
  - text: Jesus, I come with my mind in several rooms at once. Call me into the one where you are.
    seconds: 30
  - text: Martha had a house full of guests and a list with no end. Hear how gently he says her name.
    scripture: Luke 10:41-42
    seconds: 40
  - text: What are your many things today? Name them to him, one by one, and set each down.
    seconds: 60
  - text: Now sit, as Mary did. There is nothing to fetch or finish. Be quiet in his company.
    seconds: 80
  - text: "Ask him: Of all that is waiting for me, what is the one thing needed? Listen without
      straining."
    seconds: 60
  - text: Lord, let me do that one thing with a whole heart, and trust you with the rest. Amen.
    seconds: 30
