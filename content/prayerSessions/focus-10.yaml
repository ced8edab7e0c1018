title: The Vine and the Branch
focus: focus
minutes: 10
premium: false
steps:
  - text: Find a way of sitting that takes no effort. Let the chair do the holding.
    seconds: 40
  - text: On his last night with his friends, Jesus gave them this picture.
    scripture: John 15:5
    seconds: 50
  - text: Imagine a branch in the summer sun. Everything it needs rises quietly from the root.
    seconds: 70
  - text: Where have you been trying to live on your own strength? Tell him what that has been like.
    seconds: 80
  - text: He asks only that you stay. Read this twice, the second time more slowly.
    scripture: John 15:9
    seconds: 50
  - text: "Stay with him in silence. When your mind wanders, come back with three words: Here I
      remain."
    seconds: 140
  - text: A gardener trims even a healthy vine. Is there something you could let go of, so that
      something better can grow?
    seconds: 70
  - text: "Picture the work and the people ahead of you. Ask for the fruit they will need: patience,
      perhaps, or joy."
    seconds: 60
  - text: Jesus, true Vine, be the life in all I do today. Let it ripen in your own time. Amen.
    seconds: 40
